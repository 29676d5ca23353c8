export const topics = {
  'topics.favorites': 'Favorites',
  'topics.favorite': 'Favorite: {{name}}',
  'topics.solverCount_one': '{{count}} solver',
  'topics.solverCount_other': '{{count}} solvers',
  // A placeholder cannot wrap, and 27 characters fit at 320 dp.
  'search.label': 'Search, or type an equation',
  'search.resultCount_one': '{{count}} result',
  'search.resultCount_other': '{{count}} results',
  'search.noResults.title': 'No solver found',
  'search.noResults.text': 'Try the name of a shape or a topic, such as cone, slope or GCD.',
  'search.browseTopics': 'Browse all topics',
  'search.convertUnits': 'Convert units',
  'search.severalUnknowns': 'No solver takes this problem in several unknowns: {{letters}}.',
  'search.solve': 'Solve step by step',
  'search.equationHint':
    'Type a whole linear or quadratic equation or inequality, such as 2x\u00a0+\u00a03\u00a0=\u00a07. For a system, put a semicolon between its two equations.',
  // Search terms, separated by commas. They are never shown.
  'search.planeFigureKeywords': 'area, perimeter',
  'search.converterKeywords': 'units, convert, converter, conversion',
  'search.solidKeywords': 'volume, surface area',
  // Words of a typed question that name no topic. Search ignores them.
  'search.stopWords': 'a, an, the, of, how, what, do, i, is, find, calculate, calculator',
  // Ignored too in a question about units, such as "km to miles".
  'search.conversionStopWords': 'to, in, into, from, as, many, much, are',
};
