import { callFunction, streamFunction } from '@/shared/lib/functions';

export const streamGuide = (request, onEvent) => streamFunction('guide', request, onEvent);

export const streamTrial = (request, onEvent) => streamFunction('trial', request, onEvent);

export const drawPortrait = async (description) => (await callFunction('portrait', description)).uri;
