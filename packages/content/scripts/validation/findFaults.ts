import { LANGUAGES } from '@portico/core';

import { checkDerivedFields } from './checks/derivedFields';
import { checkDuplicateIds, checkDuplicateText } from './checks/duplicates';
import { checkLanguageParity } from './checks/languageParity';
import { checkMinimumCounts } from './checks/minimumCounts';
import { checkDeathTheme, checkVerbatimQuotes } from './checks/quoteText';
import { checkReferences } from './checks/references';
import { checkWordLimits } from './checks/wordLimits';
import type { Fault } from './fault';
import { parseLanguageContent } from './languageContent';
import type { DataFiles } from './readDataFiles';

const SINGLE_LANGUAGE_CHECKS = [
  checkDuplicateIds,
  checkDerivedFields,
  checkReferences,
  checkVerbatimQuotes,
  checkDeathTheme,
  checkDuplicateText,
  checkWordLimits,
  checkMinimumCounts,
];

export function findFaults(dataFiles: DataFiles): Fault[] {
  const results = LANGUAGES.map((language) => parseLanguageContent(language, dataFiles));
  const contents = results.flatMap(({ content }) => content ?? []);
  const english = contents.find(({ language }) => language === 'en');
  const translations = contents.filter((content) => content !== english);

  return [
    ...results.flatMap(({ faults }) => faults),
    ...contents.flatMap((content) =>
      SINGLE_LANGUAGE_CHECKS.flatMap((runCheck) => runCheck(content)),
    ),
    ...(english ? translations.flatMap((content) => checkLanguageParity(english, content)) : []),
  ];
}
