import { registerRootComponent } from "expo";

import App from "./App";
import "./src/services/location/backgroundTask";

registerRootComponent(App);
