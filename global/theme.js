export const colors = {
  // `accent` is for icons and indicators; text and filled buttons need the darker `accentStrong`.
  accent: '#fa4447',
  accentStrong: '#cf2629',
  accentSoft: '#fff0f0',
  heading: '#414d63',
  text: '#333333',
  caption: '#666666',
  placeholder: '#737373',
  onFill: '#ffffff',
  surface: '#ffffff',
  page: '#f5f5f5',
  disc: '#eff1f5',
  border: '#cccccc',
  divider: '#e3e5ea',
  skeleton: '#e0e0e0',
  selection: '#ffe9e9',
  pressed: 'rgba(65, 77, 99, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
  error: '#b3261e',
  errorSoft: '#fdeceb',
  warning: '#8a5a00',
  warningSoft: '#fff4d9',
  success: '#1e7a45',
  successSoft: '#e4f5eb',
  info: '#2459b8',
  infoSoft: '#e8f0fd',
};

/** The viewport, the code view and whatever floats over them. */
export const dark = {
  ground: '#0f2027',
  panel: '#203a43',
  raised: '#2c5364',
  text: '#e8f1f4',
  caption: '#a3b9c2',
  border: 'rgba(255, 255, 255, 0.16)',
  pressed: 'rgba(255, 255, 255, 0.18)',
  glass: 'rgba(15, 32, 39, 0.82)',
  letterbox: '#000000',
  accent: '#ff8486',
  error: '#ff8f87',
  warning: '#ffd166',
  success: '#6fe3a1',
};

/** Node icons on a light ground, in the hues that Godot users know. */
export const nodeColors = {
  node: '#5b667c',
  node2d: '#3d64dd',
  node3d: '#cd3838',
  control: '#27864a',
  animation: '#9b3fc4',
  audio: '#b35c00',
  resource: '#0f7c8a',
  unknown: '#8a5a00',
};

export const fileColors = {
  folder: '#b7791f',
  scene: '#3d64dd',
  script: '#414d63',
  image: '#27864a',
  model: '#cd3838',
  audio: '#b35c00',
  font: '#9b3fc4',
  shader: '#b83280',
  resource: '#0f7c8a',
  other: '#6b7280',
};

/** Axis letters on a light ground. The viewport's are `overlay.axes`. */
export const axisColors = { x: '#c62839', y: '#3d7a0a', z: '#1f63d1', w: '#6b7280' };

export const syntax = {
  text: '#dce7eb',
  keyword: '#ff7f93',
  controlFlow: '#ff9bd2',
  type: '#5ff0c4',
  function: '#6fbfff',
  member: '#bce0ff',
  constant: '#c9b3ff',
  number: '#a1ffe0',
  string: '#ffeda1',
  stringName: '#ffc2a6',
  nodePath: '#86d47c',
  annotation: '#ffb373',
  comment: '#86a0ab',
  docComment: '#99b3cc',
  operator: '#abc9ff',
  invalid: '#ff8f87',
  lineNumber: '#7d98a3',
  caret: '#ffffff',
  // Android takes transparent black for no colour at all, and then draws the text.
  unseen: '#ffffff00',
  currentLine: 'rgba(255, 255, 255, 0.06)',
  selection: 'rgba(111, 191, 255, 0.35)',
  match: 'rgba(255, 209, 102, 0.28)',
  currentMatch: 'rgba(255, 209, 102, 0.55)',
  errorLine: 'rgba(250, 68, 71, 0.24)',
  warningLine: 'rgba(255, 209, 102, 0.14)',
};

/** What is drawn on top of the engine's picture. */
export const overlay = {
  grid: 'rgba(255, 255, 255, 0.07)',
  gridMajor: 'rgba(255, 255, 255, 0.16)',
  axes: { x: '#f5475f', y: '#8bd626', z: '#3f97f7' },
  planes: { x: '#f5475f59', y: '#8bd62659', z: '#3f97f759' },
  gizmoActive: '#ffe066',
  gizmoFree: '#ffffff',
  selection: '#ff9447',
  selectionFill: 'rgba(255, 148, 71, 0.14)',
  handle: '#ffffff',
  halo: 'rgba(0, 0, 0, 0.55)',
  marker: '#e8f1f4',
  placeholder: '#a3b9c2',
  window: '#8f8cff',
  camera: '#e879f9',
  light: '#ffd166',
  collision: '#2cc7e0',
  collisionFill: 'rgba(0, 153, 179, 0.32)',
  navigation: '#6fe3a1',
  navigationFill: 'rgba(111, 227, 161, 0.22)',
  path: '#8fb4ff',
  control: 'rgba(15, 32, 39, 0.45)',
  controlBorder: 'rgba(255, 255, 255, 0.55)',
  controlActive: 'rgba(255, 255, 255, 0.45)',
};

/** Each kind of notice has an icon, since the accent is red too and colour alone would mislead. */
export const tones = {
  neutral: { color: colors.heading, ground: colors.disc, icon: 'information-outline' },
  info: { color: colors.info, ground: colors.infoSoft, icon: 'information-outline' },
  success: { color: colors.success, ground: colors.successSoft, icon: 'check-circle-outline' },
  warning: { color: colors.warning, ground: colors.warningSoft, icon: 'alert-outline' },
  error: { color: colors.error, ground: colors.errorSoft, icon: 'alert-circle-outline' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { small: 4, base: 8, dialog: 10, pill: 20 };
export const sizes = { target: 44, row: 44, icon: 22, smallIcon: 18 };
export const opacity = { pressed: 0.7, disabled: 0.38 };
export const shadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' };
export const fonts = { mono: 'IBMPlexMono_400Regular' };

export const card = {
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.base,
  overflow: 'hidden',
  backgroundColor: colors.surface,
};

export const dockBar = {
  flexDirection: 'row',
  alignItems: 'center',
  borderBottomWidth: 1,
  borderColor: colors.divider,
};

export const type = {
  title: { fontSize: 20, fontWeight: 'bold', color: colors.heading },
  heading: { fontSize: 18, fontWeight: 'bold', color: colors.heading },
  subheading: { fontSize: 16, fontWeight: 'bold', color: colors.heading },
  body: { fontSize: 14, color: colors.text },
  paragraph: { fontSize: 14, lineHeight: 20, color: colors.text },
  strong: { fontSize: 14, fontWeight: '600', color: colors.heading },
  label: { fontSize: 12, fontWeight: '600', color: colors.heading },
  caption: { fontSize: 12, color: colors.caption },
  code: { fontSize: 13, fontFamily: fonts.mono, color: colors.text },
};

/** How far the system's text size may enlarge text that sits in a control of fixed height. */
export const MAX_CONTROL_TEXT_SCALE = 1.3;
