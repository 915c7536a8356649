// The host machine, as the iOS simulator and the Android emulator address it.
const DEBUG_URL_IOS = 'http://localhost:8787';
const DEBUG_URL_ANDROID = 'http://10.0.2.2:8787';

const isBaseUrl = (text, protocols) =>
  URL.canParse(text) &&
  protocols.some(protocol => text.startsWith(protocol)) &&
  !/[?#@\s]/.test(text);

const resolveBackendUrl = ({isRelease, platform}) => {
  const url = process.env.BACKEND_URL?.trim() ?? '';
  if (url === '' && !isRelease) {
    return platform === 'android' ? DEBUG_URL_ANDROID : DEBUG_URL_IOS;
  }
  const protocols = isRelease ? ['https://'] : ['http://', 'https://'];
  if (!isBaseUrl(url, protocols)) {
    throw new Error(
      `A ${isRelease ? 'release' : 'debug'} bundle requires BACKEND_URL to be ` +
        `an ${protocols.join(' or ')} address without credentials, query or ` +
        `fragment; received "${url}". See docs/phone.md.`,
    );
  }
  return url;
};

/** A Babel plugin that replaces `process.env.BACKEND_URL` in Metro bundles. */
module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const platform = api.caller(caller => caller?.platform);
  const isRelease = !api.env('development');

  return {
    name: 'inline-backend-url',
    visitor: {
      MemberExpression: path => {
        if (isMetro && path.matchesPattern('process.env.BACKEND_URL')) {
          const url = resolveBackendUrl({isRelease, platform});
          path.replaceWith(api.types.stringLiteral(url));
        }
      },
    },
  };
};
