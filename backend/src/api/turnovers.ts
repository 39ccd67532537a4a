import type { Action } from '@guestbook/domain/permissions';
import { requireProperty } from '../services/access';
import type { Context, Staff } from '../services/context';
import { doing } from '../services/doing';
import { planTurnover, setUsualCleaner } from '../services/turnovers/assignment';
import { confirmTurnover, resetTurnover, submitTurnover } from '../services/turnovers/finishing';
import { addTurnoverNote } from '../services/turnovers/notes';
import { currentTurnover, requireTurnover, type Job } from '../services/turnovers/records';
import { startNextCleaning, startTurnover, undoStart } from '../services/turnovers/starting';
import { setTick } from '../services/turnovers/ticks';
import { listTurnovers, showTurnover } from '../services/turnovers/views';
import { route, stepRoute } from './pipeline/route';

const mayAtTurnover =
  (action: Action) =>
  (ctx: Context<Staff>, { params }: { params: { id: string } }) =>
    requireTurnover(ctx, params.id, action);

const showJob = (ctx: Context<Staff>, { turnover }: Job) => showTurnover(ctx, turnover);

export const turnoverRoutes = [
  route('GET /properties/:id/turnover', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'view'),
    handle: async (ctx, _input, { propertyId }) => showTurnover(ctx, await currentTurnover(ctx, propertyId)),
  }),

  route('GET /properties/:id/turnovers', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'view'),
    handle: (ctx, { query }, { propertyId }) => listTurnovers(ctx, propertyId, query),
  }),

  route('PUT /properties/:id/usual-cleaner', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'manageTurnovers'),
    handle: (ctx, { body }, { propertyId }) => setUsualCleaner(ctx, propertyId, body.userId),
  }),

  route('GET /turnovers/:id', {
    caller: 'staff',
    authorize: mayAtTurnover('view'),
    handle: (ctx, _input, { turnover }) => showTurnover(ctx, turnover),
  }),

  route('PATCH /turnovers/:id', {
    caller: 'staff',
    authorize: mayAtTurnover('manageTurnovers'),
    async handle(ctx, { body }, { turnover }) {
      await planTurnover(ctx, turnover, body);
      return showTurnover(ctx, turnover);
    },
  }),

  stepRoute('POST /turnovers/:id/start', {
    authorize: mayAtTurnover('runTurnovers'),
    handle: (ctx, input, job) => startTurnover(ctx, job, doing(ctx, input)),
    show: showJob,
  }),

  stepRoute('POST /turnovers/:id/undo-start', {
    authorize: mayAtTurnover('runTurnovers'),
    handle: (ctx, _input, job) => undoStart(ctx, job),
    show: showJob,
  }),

  route('PUT /turnovers/:id/items/:itemId', {
    batchable: true,
    caller: 'staff',
    authorize: mayAtTurnover('runTurnovers'),
    handle: (ctx, input, job) => setTick(ctx, job, input.params.itemId, input.body.checked, doing(ctx, input)),
  }),

  route('POST /turnovers/:id/notes', {
    batchable: true,
    caller: 'staff',
    authorize: mayAtTurnover('writeTurnoverNotes'),
    handle: (ctx, input, { turnover }) =>
      addTurnoverNote(ctx, turnover, { ...input.body, kind: 'note', at: doing(ctx, input).at }),
  }),

  stepRoute('POST /turnovers/:id/submit', {
    authorize: mayAtTurnover('runTurnovers'),
    handle: (ctx, input, job) => submitTurnover(ctx, job, input.body, doing(ctx, input)),
    show: showJob,
  }),

  route('POST /turnovers/:id/confirm', {
    caller: 'staff',
    authorize: mayAtTurnover('manageTurnovers'),
    async handle(ctx, _input, { turnover }) {
      await confirmTurnover(ctx, turnover);
      return showTurnover(ctx, turnover);
    },
  }),

  route('POST /turnovers/:id/reset', {
    caller: 'staff',
    authorize: mayAtTurnover('manageTurnovers'),
    handle: async (ctx, { body }, { turnover }) => showTurnover(ctx, await resetTurnover(ctx, turnover, body.note)),
  }),

  route('POST /turnovers/:id/next', {
    batchable: true,
    caller: 'staff',
    authorize: mayAtTurnover('runTurnovers'),
    handle: async (ctx, input, job) =>
      showTurnover(ctx, await startNextCleaning(ctx, job, input.body.id, doing(ctx, input))),
  }),
];
