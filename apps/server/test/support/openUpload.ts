import { request } from "node:http";

/** Sends the start of a multipart body, up to the content of `audio`, and leaves the request open. */
export function openUpload(user, headers = {}) {
  const upload = request(`${user.serverUrl}/analyses`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${user.session.token}`,
      "content-type": "multipart/form-data; boundary=BOUNDARY",
      ...headers,
    },
  });
  // Tests end these requests by closing the socket from either side.
  upload.on("error", () => {});
  upload.write(
    '--BOUNDARY\r\nContent-Disposition: form-data; name="audio"; filename="a.wav"\r\n\r\n',
  );
  upload.write(Buffer.alloc(1024));
  return upload;
}
