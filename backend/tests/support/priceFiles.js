/** `dd/mm/yyyy hh:mm:ss` on the clocks of Madrid, Paris and Rome. */
export function publisherTime(time) {
  return new Date(time).toLocaleString("en-GB", { timeZone: "Europe/Madrid" }).replace(",", "");
}

const withComma = (value) => String(value ?? "").replace(".", ",");

/**
 * The text of a file in Spain's format, dated a minute ago unless `publishedAt` is given. A station
 * is `{ name, lat, lng, petrol, diesel, lpg }`, must lie in Spain, and is listed under that name.
 * Its `fields` are added under the publisher's own keys.
 */
export function spanishPriceFile(stations, { publishedAt = Date.now() - 60_000 } = {}) {
  return JSON.stringify({
    Fecha: publisherTime(publishedAt),
    ListaEESSPrecio: stations.map((station, index) => ({
      IDEESS: String(index + 1),
      Rótulo: station.name,
      Dirección: "",
      Localidad: "",
      Latitud: withComma(station.lat),
      "Longitud (WGS84)": withComma(station.lng),
      "Precio Gasolina 95 E5": withComma(station.petrol),
      "Precio Gasolina 95 E10": "",
      "Precio Gasoleo A": withComma(station.diesel),
      "Precio Gases licuados del petróleo": withComma(station.lpg),
      "Tipo Venta": "P",
      ...station.fields,
    })),
    ResultadoConsulta: "OK",
  });
}

/** The bytes of a file in France's format, around the given `<pdv>` elements. */
export function frenchPriceFile(elements) {
  const declaration = '<?xml version="1.0" encoding="ISO-8859-1" standalone="yes"?>';
  return Buffer.from(`${declaration}\n<pdv_liste>\n${elements}\n</pdv_liste>\n`, "latin1");
}

/** The text of Italy's two files, around the given lines. */
export function italianPriceFiles(stationLines, priceLines) {
  const file = (header, lines) => ["Estrazione del 2026-08-21", header, ...lines, ""].join("\n");
  return [
    file(
      "idImpianto|Gestore|Bandiera|Tipo Impianto|Nome Impianto|Indirizzo|Comune|Provincia|Latitudine|Longitudine",
      stationLines,
    ),
    file("idImpianto|descCarburante|prezzo|isSelf|dtComu", priceLines),
  ];
}
