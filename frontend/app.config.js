module.exports = {
  name: "Trip Cost Splitting",
  slug: "trip-cost-splitting",
  userInterfaceStyle: "automatic",
  web: { output: "single", lang: "en" },
};
