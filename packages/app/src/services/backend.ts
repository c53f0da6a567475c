import type {
  Account,
  AnalysisRequest,
  AppleSignInRequest,
  EmailVerifyRequest,
  JobStatus,
  Session,
} from "@empanel/shared";

export interface AnalysisSubmission {
  analysisRequest: AnalysisRequest;
  /** Null for Add Jurors. */
  audioUri: string | null;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Empanel's API. Every method rejects with a `CodedError`. */
export interface Backend {
  requestEmailCode(email: string): Promise<void>;
  verifyEmailCode(request: EmailVerifyRequest): Promise<Session>;
  signInWithApple(request: AppleSignInRequest): Promise<Session>;
  deleteSession(token: string): Promise<void>;
  getAccount(token: string): Promise<Account>;
  deleteAccount(token: string): Promise<void>;
  submitAnalysis(token: string, submission: AnalysisSubmission): Promise<void>;
  getJobStatus(token: string, jobId: string, signal: AbortSignal): Promise<JobStatus>;
  deleteJob(token: string, jobId: string): Promise<void>;
}
