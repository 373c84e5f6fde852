const line = (name) => ({ name, limits: { max: 200 } });
const notes = (name) => ({ name, limits: { max: 4000 }, multiline: true });
const needed = (field) => ({ ...field, limits: { ...field.limits, min: 1 } });

/**
 * `brief` tells the model what to write, and each field reaches it under its `name`. The first field is also the
 * writing's title. What people read is in the app's texts, under `writing.templates`.
 */
export const WRITING_TEMPLATES = [
  {
    id: 'weekly_report',
    icon: 'calendar-outline',
    brief: 'a weekly work report: a two-sentence overview, then what was done, what is blocked and what comes next',
    fields: [needed(line('title')), needed(notes('done')), notes('blockers'), notes('next_week')],
  },
  {
    id: 'novel_chapter',
    icon: 'book-outline',
    brief: 'one chapter of a novel, told in scenes with dialogue, that ends on a reason to read on',
    fields: [needed(line('title')), needed(notes('plot')), notes('characters'), line('style')],
  },
  {
    id: 'script',
    icon: 'film-outline',
    brief: 'a script in numbered scenes, each with its setting, its action and named speakers',
    fields: [needed(line('title')), needed(notes('premise')), notes('cast'), line('format')],
  },
  {
    id: 'plan',
    icon: 'flag-outline',
    brief: 'a practical plan: the goal, steps in order with their timing, the risks, and how to measure success',
    fields: [needed(line('goal')), line('timeframe'), notes('situation'), notes('constraints')],
  },
  {
    id: 'marketing_copy',
    icon: 'megaphone-outline',
    brief: 'marketing copy: a headline, a short body that turns features into benefits, and one call to action',
    fields: [needed(line('product')), needed(notes('selling_points')), line('audience'), line('channel')],
  },
  {
    id: 'email',
    icon: 'mail-outline',
    brief: 'an e-mail with a subject line, which comes to its point in the first sentence',
    fields: [needed(line('purpose')), line('recipient'), notes('points'), line('tone')],
  },
  {
    id: 'social_post',
    icon: 'chatbubbles-outline',
    brief: 'a social media post that opens with a hook and suits its platform in length and manner',
    fields: [needed(line('topic')), line('platform'), notes('details')],
  },
  {
    id: 'article',
    icon: 'newspaper-outline',
    brief: 'an article with a headline, an opening that states its point, sections with headings, and a conclusion',
    fields: [needed(line('topic')), notes('points'), line('readers'), line('length')],
  },
  {
    id: 'meeting_minutes',
    icon: 'people-outline',
    brief: 'minutes of a meeting: who attended, what was discussed and decided, and each action with its owner',
    fields: [needed(line('meeting')), needed(notes('notes')), line('attendees')],
  },
  {
    id: 'speech',
    icon: 'mic-outline',
    brief: 'a speech in short sentences that are easy to say aloud, with a warm opening and a memorable close',
    fields: [needed(line('occasion')), needed(notes('message')), line('listeners'), line('duration')],
  },
  {
    id: 'cover_letter',
    icon: 'briefcase-outline',
    brief: "a one-page cover letter that ties the applicant's experience to what the job needs",
    fields: [needed(line('position')), needed(notes('experience')), notes('job_advert')],
  },
  {
    id: 'abstract',
    icon: 'school-outline',
    brief: 'the abstract of a research paper, in one paragraph of at most 250 words, followed by five keywords',
    fields: [needed(line('title')), needed(notes('method')), needed(notes('findings'))],
  },
];

export const writingTemplate = (templateId) => WRITING_TEMPLATES.find(({ id }) => id === templateId);
