import { z } from 'zod';
import { definePref } from '../app/prefs.js';

export const TOOL = definePref('viewportTool', z.enum(['move', 'rotate', 'scale']), 'move');
export const SNAP = definePref('viewportSnap', z.boolean(), false);
export const GRID = definePref('viewportGrid', z.boolean(), true);
export const GRID_STEPS = {
  '2d': definePref('gridStep2d', z.number().positive(), 8),
  '3d': definePref('gridStep3d', z.number().positive(), 0.5),
};
