import {SPECIAL_TESTS, TEST_CLUSTERS} from '@plumbline/core';
import {flattenObject, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import en from '../../i18n/locales/en/special.json';
import ko from '../../i18n/locales/ko/special.json';

test.each(Object.entries({en, ko}))(
  '%s has words for exactly the tests, questions, cautions and clusters in the tables',
  (_, words) => {
    const needed = [
      ...SPECIAL_TESTS.flatMap(({key, question, caution}) => [
        ...['name', 'positive', 'suggests'].map(part => `tests.${key}.${part}`),
        question && `questions.${question}`,
        caution && `cautions.${caution}`,
      ]),
      ...TEST_CLUSTERS.map(({key}) => `clusters.names.${key}`),
    ];
    const written = Object.keys(flattenObject(words)).filter(key =>
      /^(tests|questions|cautions|clusters\.names)\./.test(key),
    );
    expect(written.sort()).toEqual(uniq(needed.filter(Boolean)).sort());
  },
);
