import { serve } from '../_shared/http.js';
import { isConfigured } from '../_shared/settings.js';

const SERVICES = ['ai', 'image', 'search', 'speech', 'music'];

serve({ guests: true }, () => Object.fromEntries(SERVICES.map((service) => [service, isConfigured(service)])));
