/** These differ from the ports of `npm run dev`, so that both can run at once. */
export const TEST_PORTS = { api: 4100, fakeModel: 4110, preview: 4180 };
