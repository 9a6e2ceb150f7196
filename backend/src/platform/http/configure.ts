import type { NestExpressApplication } from '@nestjs/platform-express';
import { WsAdapter } from '@nestjs/platform-ws';
import express, { type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { Settings } from '../config/settings';
import { packagePath } from '../paths';
import { ErrorFilter } from './error.filter';
import { InputPipe } from './input.pipe';
import { Metrics } from './metrics';
import { serveApiReference } from './openapi';
import { rememberValidationRules } from './validation-rules';

/** Routes that controllers serve outside /api. Every other path belongs to the app. */
const PAGES = ['chat/{*path}', 't/{*path}', '.well-known/{*path}', 'widget.js'];
const SERVER_PATHS = /^\/(api|chat|t|\.well-known|widget\.js)(\/|$)/;

export function configureHttp(app: NestExpressApplication): void {
  const settings = app.get(Settings);
  app.useLogger(app.get(Logger));
  app.set('trust proxy', trustedProxies(settings.TRUST_PROXY)).disable('etag');
  if (settings.METRICS_TOKEN) app.use(app.get(Metrics).timeRequests);
  app.use(securityHeaders(settings));
  // Tokens travel in a header, never in a cookie, so another origin gains nothing by calling.
  app.enableCors({ origin: '*', maxAge: 7200, exposedHeaders: ['Content-Disposition'] });
  app.use(bodyParser());
  app.use(webApp());
  app.setGlobalPrefix('api', { exclude: PAGES });
  rememberValidationRules();
  app.useGlobalPipes(new InputPipe()).useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  serveApiReference(app);
}

function trustedProxies(setting: string): boolean | number | string {
  if (/^(off|false)$/i.test(setting)) return false;
  if (/^(on|true)$/i.test(setting)) return 1;
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

function securityHeaders({ publicUrl }: Settings): RequestHandler {
  return helmet({
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
}

/** Webhooks keep their bytes for the signature, and uploads stay streams. */
function bodyParser(): RequestHandler {
  const raw = express.raw({ type: () => true, limit: '5mb' });
  const form = express.urlencoded({ extended: false, limit: '1mb' });
  const json = express.json({ limit: '1mb' });
  return (request, response, next) => {
    const { path } = request;
    if (path.endsWith('/files')) return next();
    const parse = path.startsWith('/api/webhooks/') ? raw : path.startsWith('/api/') ? json : form;
    parse(request, response, next);
  };
}

function webApp(): RequestHandler {
  const root = packagePath('frontend/dist');
  const hashedFiles = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      setHeaders: (response, path) => {
        const isHashed = /[.-][0-9a-f]{32}\./.test(path);
        response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return (request, response, next) => {
    if (SERVER_PATHS.test(request.path) || !['GET', 'HEAD'].includes(request.method)) return next();
    hashedFiles(request, response, () => {
      if (/\.\w+$/.test(request.path)) return next();
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    });
  };
}
