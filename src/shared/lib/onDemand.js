import { lazy } from 'react';

/** The component that a file exports under `name`. A browser fetches it on first use, to keep the first screen light. */
export const onDemand = (name, load) => lazy(async () => ({ default: (await load())[name] }));
