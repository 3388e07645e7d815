import { verification } from './verification.js';

export default async function recommendationSweeps(app) {
  app.sweeps.add('pending recommendations', verification.sweep);
}
