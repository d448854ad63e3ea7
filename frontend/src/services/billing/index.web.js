export { localBilling as billing } from "./localBilling";
