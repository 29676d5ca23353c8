import { createList, createMessage, createRelation, createSymbol, formula } from '@/services/math';
import {
  createGraph,
  createNumberAnswer,
  createPointObject,
  type Answer,
  type GraphObject,
  type GraphSpec,
  type LineCoefficients,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../../core';
import {
  createCoefficientFields,
  createCoefficientsMode,
  createEquationField,
  TEXT_KEY,
} from '../input/fields';
import { createSlopeFormAnswer } from '../line/lineAnswers';
import { convertEquationToLine } from '../line/lineForms';
import { createAxisSymbols, type Axes, type Point } from '../shared/axes';
import { createCheckStep } from '../shared/checkStep';
import { createLineObject, removeCoincidentPoints, selectLineAxes } from '../shared/graphObjects';
import { createSetExpr } from '../shared/sets';
import { readGivenSystem, type GivenSystem } from './givenSystem';
import { listPlotPoints } from './graphMethod';
import { hasUnknown, solveByMethod } from './methodSelection';
import { CROSSING_SYMBOL, type SystemOutcome } from './system';

export const LINEAR_SYSTEM: Solver = {
  id: 'linear-system',
  modes: [
    createCoefficientsMode(
      createList('system', [formula`a1 x + b1 y = c1`, formula`a2 x + b2 y = c2`]),
      createCoefficientFields(['a1', 'b1', 'c1', 'a2', 'b2', 'c2']),
      { a1: 2, b1: 3, c1: 12, a2: 1, b2: -1, c2: 1 }
    ),
    {
      id: TEXT_KEY,
      label: createMessage('equations.mode.text'),
      fields: [
        createEquationField('first', 'equations.label.firstEquation'),
        createEquationField('second', 'equations.label.secondEquation'),
      ],
      example: { first: 'y=2x-1', second: '3x+2y=12' },
    },
  ],
  methods: [
    { id: 'substitution', label: createMessage('equations.method.substitution') },
    { id: 'elimination', label: createMessage('equations.method.elimination') },
    { id: 'graph', label: createMessage('equations.method.graph') },
    { id: 'determinants', label: createMessage('equations.method.determinants') },
  ],
  solveProblem: solveLinearSystem,
};

function solveLinearSystem(problem: Problem): Working {
  const system = readGivenSystem(problem);
  const { axes } = system;
  const rows = system.equations.map(({ result }) => convertEquationToLine(result, axes));
  const lines = rows.filter(hasUnknown);
  const { result: outcome, steps } = solveByMethod(system, rows, problem.method);
  const working = {
    statement: createList('system', system.statements),
    graph: createSystemGraph(lines, outcome, axes, problem.method === 'graph'),
  };
  switch (outcome.kind) {
    case 'unique':
      return {
        ...working,
        steps: [...steps, ...checkSolution(system, outcome.point)],
        branches: [{ answers: createPointAnswers(outcome.point, axes) }],
      };
    case 'none':
      return {
        ...working,
        status: 'noSolution',
        message: createMessage('equations.status.inconsistentSystem'),
        steps,
        branches: [{ answers: [createEmptyAnswer(axes)] }],
      };
    case 'infinite':
      return {
        ...working,
        status: 'infinite',
        message: createMessage(
          lines.length > 0 ? 'equations.status.dependentSystem' : 'equations.status.everyPair'
        ),
        steps,
        branches: lines
          .slice(0, 1)
          .map((line) => ({ answers: [createSolutionLineAnswer(line, axes)] })),
      };
  }
}

function checkSolution({ statements, axes: [x, y] }: GivenSystem, point: Point): Step[] {
  const solution = { [x]: point[0], [y]: point[1] };
  return [
    createCheckStep(createMessage('equations.system.checkFirst'), statements[0], solution),
    createCheckStep(createMessage('equations.system.checkSecond'), statements[1], solution),
  ];
}

function createPointAnswers(point: Point, axes: Axes): Answer[] {
  return (['x', 'y'] as const).map((key, index) => {
    const label = createMessage(
      index === 0 ? 'equations.label.firstUnknown' : 'equations.label.secondUnknown'
    );
    return createNumberAnswer({ key, label, symbol: createSymbol(axes[index]) }, point[index]);
  });
}

function createEmptyAnswer(axes: Axes): Answer {
  return {
    key: 'points',
    label: createMessage('equations.label.solution'),
    data: { kind: 'points', points: [] },
    lines: [createRelation(createList('point', axes.map(createSymbol)), '∈', createSetExpr([]))],
  };
}

function createSolutionLineAnswer(line: LineCoefficients, axes: Axes): Answer {
  return createSlopeFormAnswer(
    { key: 'line', label: createMessage('equations.label.line') },
    line,
    axes
  );
}

function createSystemGraph(
  lines: readonly LineCoefficients[],
  outcome: SystemOutcome,
  axes: Axes,
  marksPlotPoints: boolean
): GraphSpec | undefined {
  if (lines.length === 0) return undefined;
  const plotPoints = marksPlotPoints ? lines.flatMap(listPlotPoints) : [];
  const points = removeCoincidentPoints([
    ...(outcome.kind === 'unique'
      ? [createPointObject(outcome.point, 'found', CROSSING_SYMBOL)]
      : []),
    ...plotPoints.map(([x, y]): GraphObject => ({
      type: 'point',
      params: [x.double, y.double],
      role: 'construction',
    })),
  ]);
  const distinctLines = outcome.kind === 'infinite' ? lines.slice(0, 1) : lines;
  const lineObjects = distinctLines.map((line) => createLineObject(line, 'given', undefined, axes));
  return createGraph([...lineObjects, ...points], selectLineAxes(lines), createAxisSymbols(axes));
}
