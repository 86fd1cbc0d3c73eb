import { OK } from '@saju/records';
import { Elysia } from 'elysia';
import type { HealthService } from './health.service';

export const healthRoutes = (health: HealthService) => new Elysia().get('/health', () => health.check().then(() => OK));
