export default async function mapRoutes() {}
