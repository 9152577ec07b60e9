/** The editor's everyday jobs, each done as a finger does it. `app` comes from `openApp`. */
export function driveEditor(app) {
  const { page } = app;
  const labelled = (label, area = page) => area.getByLabel(label, { exact: true });
  const dialog = () => page.getByRole('dialog').last();
  const row = (name) => labelled(name, labelled('Scene tree'));

  async function tap(...targets) {
    for (const target of targets) await app.tap(target);
  }

  /** Taps through dialogs, where the same words may also stand behind them. */
  const choose = (...labels) => tap(...labels.map((label) => labelled(label, dialog()).first()));

  const type = (text) => dialog().locator('input, textarea').first().fill(text);

  async function answer(text, button) {
    await type(text);
    await choose(button);
  }

  const search = (name) => answer(name, name);

  /** Taps a row of the inspector, which draws only those near the screen until it is searched. */
  async function field(title) {
    const target = labelled(title, labelled('Property list'));
    if ((await target.count()) === 0) {
      if (await labelled('Search properties').isVisible()) await tap('Search properties');
      await labelled('Property name').fill(title.replace(/ [XYZ]$/, ''));
    }
    await tap(target);
  }

  const keyIn = (number) => choose(...[...String(number)].map((key) => key.replace('.', 'Point')));

  /** Several numbers fill a vector, from the part that `title` names. */
  async function setNumber(title, ...numbers) {
    await field(title);
    for (const [index, number] of numbers.entries()) {
      await keyIn(number);
      await choose(index < numbers.length - 1 ? 'Next' : 'OK');
    }
  }

  async function nodeMenu(item) {
    await tap('Node actions');
    await choose(item);
  }

  async function rename(name) {
    await nodeMenu('Rename');
    await answer(name, 'Rename');
  }

  return {
    tap,
    choose,
    answer,
    field,
    setNumber,
    nodeMenu,
    row,
    select: (name) => tap(row(name)),

    async setText(title, text) {
      await field(title);
      await answer(text, 'OK');
    },

    /** `files` are as the system's picker gives them: paths, or `{ name, mimeType, buffer }`. */
    async addFiles(source, files) {
      await tap('New or add files');
      const [picker] = await Promise.all([page.waitForEvent('filechooser'), choose(source)]);
      await picker.setFiles(files);
    },

    async useFile(name, button) {
      await tap(labelled(name, labelled('Project files')));
      await choose(button);
    },

    async newScene(rootType, name) {
      await tap('New scene');
      await search(rootType);
      await answer(name, 'Save');
      await labelled(`Close ${name}`).waitFor();
    },

    /** The new node ends up selected. */
    async addNode(parent, nodeType, name) {
      await tap(row(parent), 'Add Node');
      await search(nodeType);
      if (name) await rename(name);
    },

    async instantiate(parent, file, name) {
      await tap(row(parent));
      await nodeMenu('Instantiate…');
      await choose(file);
      await row(name).waitFor();
    },

    async attachScript(node, code) {
      await tap(row(node));
      await nodeMenu('New Script…');
      await choose('Save');
      await page.locator('textarea').fill(code);
      await tap('Done', '2D');
    },

    /** Connects to the scene's root, under the name that the dialog offers unless one is given. */
    async connect(node, signal, method) {
      await tap(row(node));
      if (await labelled('Close property search').isVisible()) await tap('Close property search');
      await tap('Signals', signal);
      if (method) await type(method);
      await choose('Connect');
      await tap('Properties');
    },
  };
}
