import type {ErrorCode} from '../../src/services/api/generated';
import type {Responder} from './ApiInterceptor';

const LONG_PERSON_NAME = 'Venkatanarasimha Rajagopalachari Subramaniam';
const LONG_SERVICE_NAME = 'Installation with copper piping and stand';

const LONG_TEXTS: Partial<Record<string, string>> = {
  addressText:
    'Flat 1204, Tower C, Prestige Lakeside Habitat Phase II, 28/2 Whitefield–Sarjapur Main Road, Gunjur Village, Bengaluru 560087',
  brand: 'Mitsubishi Heavy Industries',
  contactName: LONG_PERSON_NAME,
  customerName: LONG_PERSON_NAME,
  engineerName: LONG_PERSON_NAME,
  label: 'Grandparents’ lakeside weekend apartment',
  name: LONG_PERSON_NAME,
  propertyLabel: 'Grandparents’ lakeside weekend apartment',
  roomLabel: 'Second-floor guest bedroom, east side',
};

function isServiceType(value: unknown): value is object {
  return value instanceof Object && 'illustration' in value;
}

/** Passes each key and value of the real response through `reviver`, as `JSON.parse` does. */
function createRewriter(
  reviver: (key: string, value: unknown) => unknown,
): Responder {
  return async route => {
    const request = route.request();
    const response = await fetch(request.url(), {
      headers: {authorization: request.headers().authorization},
    });
    await route.fulfill({
      status: response.status,
      json: JSON.parse(await response.text(), reviver),
    });
  };
}

function createErrorResponder(status: number, code: ErrorCode): Responder {
  return route =>
    route.fulfill({status, json: {code, message: `status=${status}`}});
}

function createLocaleResponder(locale: string): Responder {
  return createRewriter((key, value) => (key === 'locale' ? locale : value));
}

export const respondInFrench = createLocaleResponder('fr');

export const respondInSpanish = createLocaleResponder('es');

export const respondWithLongTexts = createRewriter((key, value) =>
  isServiceType(value)
    ? {...value, name: LONG_SERVICE_NAME}
    : value && (LONG_TEXTS[key] ?? value),
);

/** Empties every list and zeroes every counter. */
export const respondWithNoRecords = createRewriter((key, value) => {
  if (Array.isArray(value)) {
    return [];
  }
  if (typeof value === 'number') {
    return 0;
  }
  return key === 'nextCursor' ? null : value;
});

export const respondWithError = createErrorResponder(500, 'internal_error');

export const respondWithForbidden = createErrorResponder(403, 'forbidden');
