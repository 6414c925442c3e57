/** `FAULTS_SEED=2 npm run test:faults` tries other random inputs. */
export const SEED = Number(process.env.FAULTS_SEED ?? 1);
