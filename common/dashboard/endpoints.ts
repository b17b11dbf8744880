import {defineEndpoints, everyone, executives, noInput} from '../api/endpoint';
import {dashboard, homeSummary} from './models';

export const dashboardEndpoints = defineEndpoints({
  home: {
    method: 'GET',
    path: '/home',
    summary: 'Read what needs your attention',
    access: everyone,
    input: noInput,
    output: homeSummary,
  },
  dashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "Read every center's figures, and their total",
    access: executives,
    input: noInput,
    output: dashboard,
  },
});
