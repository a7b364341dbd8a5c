import type { LocalityTable } from './table';

/** Coasts, lakes and stretches of country that the tables of regions do not have. */
export const landscapes: LocalityTable = {
  AR: [['Patagonia, Patagonie, Patagonien', -47, -70, 950]],
  AU: [['Blue Mountains', -33.68, 150.42, 30]],
  CH: [
    ['Ticino, Tessin, Tesino', 46.2, 8.85, 48],
    ['Lake Geneva, Lac Léman, Léman, Genfersee, Lago Lemán', 46.38, 6.53, 38],
  ],
  DE: [
    ['Black Forest, Schwarzwald, Forêt-Noire, Selva Negra', 48.2, 8.2, 80],
    ['Lake Constance, Bodensee, Lac de Constance, Lago de Constanza', 47.63, 9.37, 35],
    ['Allgäu, Allgaeu', 47.65, 10.3, 45],
    ['Harz', 51.72, 10.75, 45],
  ],
  ES: [
    ['Costa Brava', 42.02, 3.08, 48],
    ['Costa del Sol', 36.58, -4.55, 72],
    ['Costa Blanca', 38.38, -0.33, 72],
    ['Costa Dorada, Costa Daurada', 41.07, 1.2, 45],
  ],
  FR: [
    ['French Riviera, Côte d’Azur, Costa Azul', 43.5, 7.02, 55],
    ['Provence, Provenza', 43.8, 5.5, 95],
    ['Alsace, Alsacia, Elsass', 48.25, 7.5, 95],
    ['Burgundy, Bourgogne, Borgoña, Burgund', 47.2, 4.25, 125],
    ['Dordogne, Périgord, Dordoña', 45.1, 0.75, 62],
    ['Loire Valley, Val de Loire, Valle del Loira, Loiretal', 47.45, 0.7, 110],
  ],
  GB: [
    ['Cornwall, Cornualles, Cornouailles', 50.4, -4.9, 70],
    ['Devon', 50.72, -3.8, 65],
    ['Lake District', 54.5, -3.1, 35],
    ['Cotswolds', 51.83, -1.95, 45],
    ['Scottish Highlands, Highlands', 57.5, -4.8, 150],
    ['Yorkshire', 54, -1.3, 85],
    ['Peak District', 53.28, -1.8, 30],
    ['Snowdonia, Eryri', 52.92, -3.88, 42],
  ],
  GR: [
    ['Peloponnese, Peloponnes, Péloponnèse, Peloponeso', 37.45, 22.3, 120],
    ['Cyclades, Kykladen, Cícladas', 37.05, 25.1, 100],
    ['Halkidiki, Chalkidiki', 40.25, 23.6, 52],
  ],
  HR: [
    ['Istria, Istrien, Istrie, Istra', 45.17, 13.88, 46],
    ['Dalmatia, Dalmatien, Dalmatie, Dalmacia', 43.4, 16.6, 175],
  ],
  HU: [['Lake Balaton, Balaton, Plattensee', 46.86, 17.71, 42]],
  IT: [
    ['Amalfi Coast, Costiera Amalfitana, Costa Amalfitana, Côte amalfitaine, Amalfiküste', 40.64, 14.6, 13],
    ['Cinque Terre', 44.12, 9.71, 7],
    ['Lake Como, Lago di Como, Lago de Como, Lac de Côme, Comer See', 45.99, 9.26, 26],
    ['Lake Garda, Lago di Garda, Lago de Garda, Lac de Garde, Gardasee', 45.66, 10.7, 30],
    ['Lake Maggiore, Lago Maggiore, Lago Mayor, Lac Majeur', 45.95, 8.63, 29],
    ['South Tyrol, Südtirol, Suedtirol, Alto Adige', 46.68, 11.42, 72],
    ['Dolomites, Dolomiti, Dolomiten, Dolomitas', 46.48, 11.9, 50],
  ],
  MX: [['Riviera Maya', 20.52, -87.17, 52]],
  PT: [
    ['Algarve', 37.15, -8.2, 75],
    ['Alentejo', 38.4, -7.95, 135],
  ],
  US: [
    ['Cape Cod', 41.8, -70.25, 48],
    ['The Hamptons, Hamptons', 40.93, -72.3, 36],
    ['Lake Tahoe, Tahoe', 39.09, -120.04, 25],
    ['Napa Valley', 38.44, -122.4, 25],
    ['Russian River', 38.5, -123, 15],
  ],
  ZA: [['Garden Route', -34, 23, 90]],
};
