// The package ships no type declarations. These cover the calls that the server makes.
declare module "sherpa-onnx-node" {
  interface OfflineStream {
    acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
  }

  interface OfflineRecognizerConfig {
    featConfig: { sampleRate: number; featureDim: number };
    modelConfig: { nemoCtc: { model: string }; tokens: string; numThreads: number };
  }

  export interface RecognitionResult {
    tokens: string[];
    /** The start of each token, in seconds from the start of the stream. */
    timestamps: number[];
  }

  class OfflineRecognizer {
    static createAsync(config: OfflineRecognizerConfig): Promise<OfflineRecognizer>;
    createStream(): OfflineStream;
    decodeAsync(stream: OfflineStream): Promise<RecognitionResult>;
  }

  const sherpaOnnx: { OfflineRecognizer: typeof OfflineRecognizer };
  export default sherpaOnnx;
}
