import { expect } from "@playwright/test";

/** The steps of a journey, as a user takes them. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  findText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  pressControl(name, role = "button") {
    return this.page
      .getByRole(role, { name, exact: typeof name === "string" })
      .first()
      .click();
  }

  fillField(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  getPlayerTimeSec() {
    return this.page.locator("video").evaluate((video) => video.currentTime);
  }

  async requestCode() {
    await this.pressControl("Continue with Email");
    await this.fillField("Email", "dana@firm.example");
    await this.pressControl("Send Code");
  }

  async enterCode(server) {
    await expect.poll(server.findSignInCode).toBeDefined();
    await this.fillField("Code", server.findSignInCode());
    await this.pressControl("Sign In");
  }

  async signIn(server) {
    await this.requestCode();
    await this.enterCode(server);
  }

  async importFile(file) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressControl("Import File");
    await (await fileChooser).setFiles(file);
  }

  async submitFirstAnalysis() {
    await this.pressControl("Send to the Jury");
    await this.pressControl("Agree and Continue");
  }

  expectJurorCount(jurorCount) {
    return expect(this.page.getByRole("button", { name: /strength \d of 5/ })).toHaveCount(
      jurorCount,
    );
  }
}
