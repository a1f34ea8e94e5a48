import { deleteUnusedTitles } from '../services/search/ad-titles';
import type { Job } from './job';

export const deleteUnusedTitlesJob: Job = {
  name: 'delete-unused-titles',
  schedule: '30 6 * * *',
  run: ({ database }) => deleteUnusedTitles(database),
};
