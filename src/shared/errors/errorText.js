import { t } from 'i18next';
import { codeOf } from '#rules/failure';

const codeIn = (error) => (typeof error === 'string' ? error : codeOf(error));

export const errorText = (error) => t([`errors.${codeIn(error)}`, 'errors.unknown']);

/** Trying the same thing again cannot help. */
export const isFinal = (error) => ['refused', 'agent_removed'].includes(codeIn(error));

export const needsPermission = (error) => codeIn(error).endsWith('_denied');
