// `--import tsx` does not apply to worker threads on Node.js 20.
import { register } from "tsx/esm/api";

register();

export default (await import("./sherpaWorker.ts")).default;
