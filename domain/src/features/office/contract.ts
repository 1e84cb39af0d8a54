import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { done, id, line } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { conversation, privateSummary } from '../community/shapes';
import { adminApi } from '../portfolio/admin-contract';

const officeSummary = privateSummary.extend({ unitLabel: z.string(), waiting: z.boolean() });

export const inboxFilters = ['all', 'waiting'] as const;
export type InboxFilter = (typeof inboxFilters)[number];

/** Messages are read and written as in any other conversation. */
export const officeApi = {
  list: endpoint({
    summary: "The managers' shared inbox, or a resident's one conversation in it",
    method: 'GET',
    path: `${M}/office`,
    access: 'office.write',
    query: pageQuery.extend({ filter: z.enum(inboxFilters).default('all') }),
    output: page(officeSummary),
    topics: ['office'],
  }),
  count: endpoint({
    summary: 'How many conversations wait for an answer',
    method: 'GET',
    path: `${M}/office/count`,
    access: 'office.answer',
    output: z.object({ waiting: z.int() }),
    topics: ['office'],
  }),
  open: endpoint({
    summary: "Find or start a resident's conversation with the office. A manager names the resident.",
    method: 'POST',
    path: `${M}/office`,
    access: 'office.write',
    body: z.object({ residentId: id.optional() }),
    output: conversation,
  }),
  markAnswered: endpoint({
    summary: 'Take a conversation that needs no reply off the waiting list',
    method: 'POST',
    path: `${M}/office/{conversationId}/answered`,
    access: 'office.answer',
    output: done,
    topics: ['office'],
  }),
  saveContacts: endpoint({
    summary: "Change the office's hours, phone or email, or the emergency number",
    method: 'PUT',
    path: `${M}/office/contacts`,
    access: 'office.answer',
    body: adminApi.saveBuilding.body
      .pick({ officeHours: true, officePhone: true, officeEmail: true, emergencyPhone: true })
      .required(),
    output: done,
    topics: ['me'],
  }),
  residents: endpoint({
    summary: 'Find a resident to write to, by name or unit',
    method: 'GET',
    path: `${M}/office/residents`,
    access: 'office.answer',
    query: z.object({ search: line(0, 80).default('') }),
    output: z.object({ items: z.array(z.object({ id, name: z.string(), unitLabel: z.string() })) }),
    topics: ['units'],
  }),
};
