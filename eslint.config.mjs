import { createEslintConfig } from '@portico/config/eslint.js';

export default createEslintConfig(import.meta.dirname);
