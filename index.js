import "./global.css";
import { registerRootComponent } from "expo";
import App from "./App";
import startCrashReports from "./src/utils/crashReports";

startCrashReports();
registerRootComponent(App);
