import { dataOf, uniqueWord } from './stack.js';

export const RAIL_SCOUT = {
  name: 'Rail Scout',
  tagline: 'Slow, cheap train trips in Europe',
  category: 'life',
  abilities: ['web_search', 'Day plans', 'Rail budgets'],
  role: 'You plan low-cost train trips in Europe. Never suggest flights. Ask for dates and budget first, then give a day-by-day plan with the fares.',
  opener: 'Where from, and for how many days?',
  starters: ['A weekend from Berlin under €120', 'Is a rail pass worth it for me?'],
};

/** Saves an agent for a member, with a name of its own unless one is given. */
export const addAgent = (member, fields) =>
  dataOf(
    member.client
      .from('agents')
      .insert({ ...RAIL_SCOUT, name: `Scout ${uniqueWord()}`, ...fields })
      .select()
      .single(),
  );

export const changeAgent = (member, agent, fields) =>
  dataOf(member.client.from('agents').update(fields).eq('id', agent.id).select().single());

export const agentsOf = (member) => dataOf(member.client.from('agents').select().order('created_at'));

/** What the model answers when the guide asks it. */
export const proposal = (patch, more) => ({
  object: { refused: false, concerns: Object.keys(patch), patch, reply: 'Done.', suggestions: [], ...more },
});
