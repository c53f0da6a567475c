import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@empanel/app/ui/configureTheme";
import { View } from "react-native";
import initSqlJs from "sql.js";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-video", () => require("./fakeVideo"));
// expo-router's test library installs this mock, under which a bottom sheet never opens.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// LegendList's rows ignore presses until they are measured.
View.prototype.measure.mockImplementation((callback) => callback(0, 0, 390, 800, 0, 0));

// WebAssembly cannot load under the fake timers that `renderRouter` enables.
beforeAll(() => initSqlJs());
