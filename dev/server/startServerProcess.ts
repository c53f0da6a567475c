import { fileURLToPath } from "node:url";

import { execa } from "execa";
import pRetry from "p-retry";

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export const SERVER_ENTRY_PATHS = {
  production: fileURLToPath(new URL("../../apps/server/src/main.ts", import.meta.url)),
  development: fileURLToPath(new URL("main.ts", import.meta.url)),
};

export interface ServerProcess {
  url: string;
  readResidentMegabytes(): Promise<number>;
  /** Returns standard output and standard error so far. */
  getOutput(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | undefined>;
}

/** Runs a server entry in its own process, on the loopback interface, until `stop` is called. */
export async function startServerProcess(
  entryPath: string,
  port: number,
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const subprocess = execa(process.execPath, ["--import", "tsx", entryPath], {
    // The caller's environment is not inherited, so that no real key or address is used.
    extendEnv: false,
    env: {
      PATH: process.env.PATH,
      TMPDIR: process.env.TMPDIR,
      ...settings,
      EMPANEL_PORT: String(port),
    },
    all: true,
    buffer: false,
    reject: false,
  });
  let output = "";
  subprocess.all.on("data", (chunk) => (output += chunk));

  const url = `http://127.0.0.1:${port}`;
  await pRetry(() => fetch(`${url}/health`), {
    retries: STARTUP_TIMEOUT_MS / HEALTH_POLL_INTERVAL_MS,
    minTimeout: HEALTH_POLL_INTERVAL_MS,
    factor: 1,
    shouldRetry: () => subprocess.exitCode === null,
  }).catch(() => {
    throw new Error(`the server on port ${port} did not start:\n${output}`);
  });

  return {
    url,
    async readResidentMegabytes() {
      const { stdout: kilobytes } = await execa("ps", ["-o", "rss=", "-p", String(subprocess.pid)]);
      return Number(kilobytes) / 1024;
    },
    getOutput: () => output,
    async stop(signal = "SIGTERM") {
      subprocess.kill(signal);
      return (await subprocess).exitCode;
    },
  };
}
