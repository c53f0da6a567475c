import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import onnxProto, { type onnx } from "onnx-proto";

const { ModelProto, TensorProto, AttributeProto } = onnxProto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;
const MEL_BIN_COUNT = 80;

function describeTensor(
  name: string,
  elemType: number,
  dimensions: (string | number)[],
): onnx.IValueInfoProto {
  const dim = dimensions.map((size) =>
    typeof size === "string" ? { dimParam: size } : { dimValue: size },
  );
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

function createBandWeights(firstBin: number, lastBin: number): number[] {
  return Array.from({ length: MEL_BIN_COUNT }, (_, bin) =>
    bin >= firstBin && bin <= lastBin ? 0.05 : 0,
  );
}

/** A CTC model with the interface of the real one, whose two tokens respond to two mel bands. */
function encodeModel(): Uint8Array {
  const { INTS } = AttributeProto.AttributeType;
  const metadata = {
    vocab_size: "2",
    normalize_type: "per_feature",
    subsampling_factor: "8",
    model_type: "EncDecHybridRNNTCTCBPEModel",
    version: "1",
  };
  return ModelProto.encode({
    irVersion: 7,
    opsetImport: [{ version: 13 }],
    metadataProps: Object.entries(metadata).map(([key, value]) => ({ key, value })),
    graph: {
      name: "tones",
      input: [
        describeTensor("audio_signal", FLOAT, ["N", MEL_BIN_COUNT, "T"]),
        describeTensor("length", INT64, ["N"]),
      ],
      output: [describeTensor("logprobs", FLOAT, ["N", "U", 3])],
      initializer: [
        {
          name: "weights",
          dataType: FLOAT,
          dims: [3, MEL_BIN_COUNT, 1],
          floatData: [
            ...createBandWeights(0, 19),
            ...createBandWeights(50, 69),
            ...Array(MEL_BIN_COUNT).fill(0),
          ],
        },
        { name: "bias", dataType: FLOAT, dims: [3], floatData: [0, 0, 0.8] },
      ],
      node: [
        {
          opType: "Conv",
          input: ["audio_signal", "weights", "bias"],
          output: ["scores"],
          attribute: [{ name: "strides", type: INTS, ints: [8] }],
        },
        {
          opType: "Transpose",
          input: ["scores"],
          output: ["logprobs"],
          attribute: [{ name: "perm", type: INTS, ints: [0, 2, 1] }],
        },
      ],
    },
  }).finish();
}

/** Writes a model that transcribes low sounds as "lowtone" and high sounds as "hightone". */
export async function writeToneSpeechModel(directory: string): Promise<void> {
  await writeFile(join(directory, "model.int8.onnx"), encodeModel());
  await writeFile(join(directory, "tokens.txt"), "▁lowtone 0\n▁hightone 1\n<blk> 2\n");
}
