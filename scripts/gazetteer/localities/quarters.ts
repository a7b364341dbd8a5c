import type { LocalityTable } from './table';

/** Parts of cities that travellers ask for and that the data lacks or ranks too low. */
export const quarters: LocalityTable = {
  AR: [
    ['Palermo, Palermo Soho', -34.583, -58.425, 3],
    ['Recoleta', -34.589, -58.397, 2],
    ['San Telmo', -34.621, -58.372, 2],
  ],
  AU: [['Bondi', -33.892, 151.271, 2]],
  BR: [
    ['Ipanema', -22.984, -43.204, 2],
    ['Copacabana', -22.971, -43.187, 2],
    ['Leblon', -22.984, -43.223, 2],
    ['Jardins', -23.567, -46.663, 2],
  ],
  CA: [
    ['Church and Wellesley, Church-Wellesley', 43.666, -79.381, 2],
    ['Le Village', 45.519, -73.556, 2],
    ['Plateau Mont-Royal, Le Plateau', 45.522, -73.58, 2],
    ['Old Montreal, Vieux-Montréal', 45.505, -73.555, 2],
    ['Davie Village', 49.281, -123.133, 2],
  ],
  CO: [
    ['Chapinero', 4.648, -74.061, 3],
    ['El Poblado, Poblado', 6.209, -75.568, 3],
  ],
  CZ: [['Vinohrady', 50.076, 14.446, 2]],
  DE: [['Glockenbachviertel, Glockenbach', 48.129, 11.57, 2]],
  DK: [
    ['Vesterbro', 55.668, 12.548, 2],
    ['Nørrebro', 55.694, 12.549, 2],
  ],
  ES: [
    ['Chueca', 40.423, -3.698, 2],
    ['Malasaña', 40.426, -3.704, 2],
    ['Lavapiés', 40.409, -3.701, 2],
    ['Gothic Quarter, Barrio Gótico', 41.383, 2.177, 2],
  ],
  FR: [
    ['Le Marais, Marais', 48.859, 2.359, 2],
    ['Montmartre', 48.887, 2.341, 2],
    ['Latin Quarter, Quartier latin, Barrio Latino', 48.849, 2.346, 2],
    ['Saint-Germain-des-Prés', 48.854, 2.333, 2],
  ],
  GB: [
    ['Soho', 51.513, -0.134, 2],
    ['Covent Garden', 51.512, -0.123, 2],
    ['Shoreditch', 51.526, -0.078, 2],
    ['Camden', 51.539, -0.143, 2],
    ['Notting Hill', 51.512, -0.203, 2],
    ['Chelsea', 51.487, -0.169, 2],
    ['Vauxhall', 51.486, -0.123, 2],
    ['Kemptown', 50.819, -0.124, 2],
  ],
  GR: [
    ['Plaka', 37.972, 23.73, 2],
    ['Gazi', 37.978, 23.712, 2],
  ],
  ID: [
    ['Seminyak', -8.69, 115.165, 3],
    ['Canggu', -8.648, 115.138, 3],
  ],
  IT: [
    ['Trastevere', 41.888, 12.47, 2],
    ['Porta Venezia', 45.475, 9.205, 2],
  ],
  JP: [
    ['Shibuya, 渋谷区', 35.662, 139.701, 3],
    ['Shinjuku, Shinjuku Ni-chōme, Ni-chōme, 新宿区', 35.694, 139.704, 3],
    ['Harajuku, 原宿', 35.67, 139.705, 2],
    ['Asakusa, 浅草', 35.714, 139.796, 2],
    ['Ginza, 銀座', 35.671, 139.765, 2],
    ['Roppongi, 六本木', 35.663, 139.732, 2],
    ['Namba, 難波', 34.666, 135.501, 2],
    ['Gion, 祇園', 35.004, 135.775, 2],
  ],
  KR: [
    ['Itaewon, 이태원', 37.535, 126.994, 2],
    ['Hongdae, 홍대', 37.555, 126.923, 2],
    ['Gangnam, 강남', 37.505, 127.045, 4],
  ],
  MX: [
    ['Zona Rosa', 19.425, -99.164, 2],
    ['Condesa, La Condesa', 19.412, -99.173, 2],
    ['Roma Norte, Colonia Roma', 19.418, -99.162, 2],
    ['Zona Romántica, Romantic Zone', 20.602, -105.235, 2],
  ],
  NL: [
    ['Jordaan', 52.375, 4.881, 2],
    ['De Pijp', 52.354, 4.895, 2],
  ],
  PT: [
    ['Bairro Alto', 38.713, -9.145, 2],
    ['Príncipe Real', 38.717, -9.149, 2],
    ['Alfama', 38.712, -9.13, 2],
  ],
  TH: [
    ['Silom, สีลม', 13.726, 100.529, 2],
    ['Sukhumvit, สุขุมวิท', 13.733, 100.567, 3],
  ],
  TW: [['Ximending, 西門町', 25.043, 121.507, 2]],
  US: [
    ['Castro, The Castro', 37.761, -122.435, 2],
    ['SoHo', 40.723, -74.001, 2],
    ['Greenwich Village, West Village', 40.734, -74.002, 2],
    ['Chelsea', 40.746, -74.001, 2],
    ['South Beach', 25.782, -80.134, 3],
    ['French Quarter, Vieux Carré', 29.958, -90.065, 2],
    ['Northalsted, Boystown', 41.944, -87.649, 2],
    ['Hillcrest', 32.748, -117.162, 2],
    ['Capitol Hill', 47.623, -122.319, 2],
  ],
  ZA: [
    ['De Waterkant', -33.916, 18.417, 2],
    ['Sea Point', -33.917, 18.388, 2],
    ['Camps Bay', -33.951, 18.381, 2],
  ],
};
