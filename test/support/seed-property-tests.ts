import fc from 'fast-check';

const DEFAULT_SEED = 1792;

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED) });
