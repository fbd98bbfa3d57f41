import { registerRootComponent } from "expo";
import { defineBackgroundWork } from "@/runtime/background";
import App from "./App";

defineBackgroundWork();
registerRootComponent(App);
