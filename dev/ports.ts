export const PORTS = {
  api: Number(process.env.EMPANEL_PORT || 4000),
  fakeModel: Number(process.env.EMPANEL_FAKE_MODEL_PORT || 4010),
  metro: Number(process.env.EMPANEL_METRO_PORT || 8081),
};
