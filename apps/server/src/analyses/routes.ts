import { CodedError, jobStatusSchema, type JobStatus } from "@empanel/shared";
import multipart from "@fastify/multipart";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import pLimit from "p-limit";
import { z } from "zod";

import { consumeQuota } from "../account/consumeQuota";
import { requireSession } from "../auth/sessions";
import type { ServerDependencies } from "../dependencies";
import { assertFfmpegInstalled } from "../media/decodeAudio";
import type { Job } from "./Job";
import { assertContentLengthWithinLimit, drainRefusedBody } from "./requestBody";
import { submitJob } from "./submitJob";
import { deleteDirectory, getUploadRoot, receiveUpload, resetUploadRoot } from "./uploads";

const EXPIRY_CHECK_INTERVAL_MS = 1000;

const jobParamsSchema = z.object({ id: z.uuid() });

export const registerAnalysisRoutes: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  dependencies,
) => {
  const { config, database } = dependencies;
  const { jobStore } = server;
  const uploadRoot = getUploadRoot(config.EMPANEL_PORT);
  const runExclusively = pLimit(1);

  await assertFfmpegInstalled();
  await resetUploadRoot(uploadRoot);
  await server.register(multipart);
  requireSession(server, database);

  const expiryTimer = setInterval(() => jobStore.deleteExpiredJobs(), EXPIRY_CHECK_INTERVAL_MS);
  server.addHook("onClose", async () => {
    clearInterval(expiryTimer);
    await jobStore.deleteJobs(jobStore.listJobs());
    await deleteDirectory(uploadRoot);
  });

  /** Every response that can contain a result passes through here, so that none is uncounted. */
  async function deliverStatus(job: Job): Promise<JobStatus> {
    if (job.status.status === "complete") {
      await job.recordDelivery(() => consumeQuota(database, job.userId));
    }
    return job.status;
  }

  server.post(
    "/analyses",
    {
      schema: { response: { 202: jobStatusSchema } },
      onRequest: assertContentLengthWithinLimit,
      onError: drainRefusedBody,
    },
    async (request, reply) => {
      const userId = request.user.id;
      const job = await jobStore.withUploadSlot(userId, async () => {
        const upload = await receiveUpload(request, uploadRoot);
        return runExclusively(() => submitJob(dependencies, { jobStore, userId, upload }));
      });
      return reply.code(202).send(await deliverStatus(job));
    },
  );

  server.get(
    "/analyses/:id",
    { schema: { params: jobParamsSchema, response: { 200: jobStatusSchema } } },
    ({ user, params }) => deliverStatus(getJob(user.id, params.id)),
  );

  server.delete(
    "/analyses/:id",
    { schema: { params: jobParamsSchema } },
    async ({ user, params }, reply) => {
      await jobStore.deleteJobs([getJob(user.id, params.id)]);
      return reply.code(204).send();
    },
  );

  function getJob(userId: string, jobId: string): Job {
    const job = jobStore.findJob(userId, jobId);
    if (!job) throw new CodedError("not_found", `job ${jobId} does not exist`);
    return job;
  }
};
