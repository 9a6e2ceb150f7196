// Expo gives each route a file and puts whatever two routes share into one that loads first, which
// is most of the app. This cuts the web export into four files instead, by what a person sees first.
const { posix, relative, sep } = require('node:path');

/** Targets of `import()`, relative to the app's folder. Any other goes into `rest`. */
const START = /^app\/((.*\/)?_layout|index|\+not-found)\.tsx$/;
const SIGN_IN = /^app\/(sign-in|setup)\.tsx$|\/react-native-passkeys\//;
const INBOX = /^app\/.*\/inbox\.tsx$|\/SignedInLayout\.tsx$/;

const isLazy = (dependency) => dependency.data.data.asyncType != null;

/** The modules that `roots` need in order to run, less those in `loaded`. */
function neededBy(graph, roots, loaded = []) {
  const needed = new Set(roots);
  for (const path of needed)
    for (const dependency of graph.dependencies.get(path)?.dependencies.values() ?? [])
      if (dependency.absolutePath && !isLazy(dependency)) needed.add(dependency.absolutePath);
  return new Set([...needed].filter((path) => !loaded.some((part) => part.has(path))));
}

function cut(graph, entry, projectRoot) {
  const targets = [...graph.dependencies.values()]
    .flatMap((module) => [...module.dependencies.values()].filter(isLazy))
    .flatMap((dependency) => dependency.absolutePath ?? []);
  const matching = (pattern) =>
    targets.filter((path) => pattern.test(relative(projectRoot, path).replaceAll(sep, '/')));
  const start = neededBy(graph, [entry, ...matching(START)]);
  const signIn = neededBy(graph, matching(SIGN_IN), [start]);
  const inbox = neededBy(graph, matching(INBOX), [start]);
  // Every other screen is drawn inside the signed-in layout, so `inbox` has always come before it.
  const others = targets.filter((path) => !matching(SIGN_IN).includes(path));
  const rest = neededBy(graph, others, [start, inbox]);
  return { targets, start, lazyParts: { 'sign-in': signIn, inbox, rest } };
}

const script = (code) => ({
  path: '__web-parts__',
  dependencies: new Map(),
  getSource: () => Buffer.from(code),
  output: [{ type: 'js/script/virtual', data: { code, lineCount: 1, map: [] } }],
});

/** Wraps Expo's serializer, and runs it once for each part. */
exports.withWebParts = (serialize) => async (entry, preModules, graph, options) => {
  if (graph.transformOptions.platform !== 'web' || !options.serializerOptions?.exporting)
    return serialize(entry, preModules, graph, options);

  const write = async (name, paths, prelude) => {
    const others = [...graph.dependencies.values()].filter(({ path }) => !paths.has(path));
    // Source maps are made from copies of the modules, with other paths and the same output.
    const leftOut = new Set(others.map(({ output }) => output));
    const { artifacts, assets } = await serialize(entry, prelude ?? [], graph, {
      ...options,
      runModule: Boolean(prelude),
      processModuleFilter: (module) =>
        !leftOut.has(module.output) && options.processModuleFilter(module),
      serializerOptions: { ...options.serializerOptions, splitChunks: false },
    });
    for (const file of artifacts.filter(({ type }) => type === 'js' || type === 'map')) {
      const { dir, base } = posix.parse(file.filename);
      file.filename = posix.join(dir, base.replace(/^[^-]+/, name));
      file.source = file.source.replace(`/${base}.map`, `/${posix.basename(file.filename)}.map`);
      file.metadata.isAsync = !prelude;
    }
    return { artifacts, assets, url: `/${artifacts[0].filename}` };
  };

  const { targets, start, lazyParts } = cut(graph, entry, options.projectRoot);
  const written = [];
  const urls = {};
  for (const [name, modules] of Object.entries(lazyParts)) {
    const part = await write(name, modules);
    written.push(part);
    for (const path of targets.filter((target) => modules.has(target)))
      urls[options.createModuleId(path, { platform: 'web', environment: 'client' })] ??= part.url;
  }
  const manifest = script(`globalThis.WEB_PARTS=${JSON.stringify(urls)};`);
  written.push(await write('start', start, [manifest, ...preModules]));

  const artifacts = written.flatMap((part) => part.artifacts);
  return {
    artifacts: [...new Map(artifacts.map((file) => [file.filename, file])).values()],
    assets: written.flatMap((part) => part.assets),
  };
};
