import { checkHealth } from '../../domain/health.js';

export const healthRoutes = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Answers when the database does',
    open: true,
    run: checkHealth,
  },
];
