import "./src/services/configureZod";

import { registerRootComponent } from "expo";

import App from "./App";
import "./src/services/location/backgroundTask";

registerRootComponent(App);
