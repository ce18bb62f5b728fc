// Runs before each test file, so that none depends on what its worker ran earlier.
import { vi } from 'vitest';
import { restartNumbering } from './firm.ts';

vi.useRealTimers();
vi.restoreAllMocks();
restartNumbering();
