export default async function priceRoutes() {}
