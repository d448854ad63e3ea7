export { default } from "./RouteDrawing";
