import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCatalogTerms } from './build-catalog-terms';

const outputPath = path.join(__dirname, '../data/catalog/terms.generated.json');
writeFileSync(outputPath, `${JSON.stringify(buildCatalogTerms())}\n`);
