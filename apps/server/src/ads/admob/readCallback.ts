import type { Reward } from '../grantBonus';
import type { VerifierKeyCache } from './VerifierKeyCache';
import { verifySignature } from './verifySignature';

/** Sent, validly signed, by the console's "Verify URL" button, which any AdMob customer can use. */
const CONSOLE_AD_UNIT = '1234567890';
/** An "&" that no name follows belongs to a value, as in the reward name "Read & find". */
const PARAMETER_SEPARATOR = /&(?=\w+=)/;
/** `signature` and `key_id`. */
const UNSIGNED_PARAMETER_COUNT = 2;

type CallbackRefusal =
  | 'invalid_signature'
  | 'ambiguous_parameters'
  | 'console_verification'
  | 'foreign_ad_unit'
  | 'missing_parameters';

type ParsedCallback =
  { reward: Reward; refusal?: undefined } | { reward?: undefined; refusal: CallbackRefusal };

/**
 * Splits `signedText` without decoding it again. "&" and "%26" have the same signature, so this
 * returns undefined when a name is repeated or `rawQuery` has a different number of parameters.
 */
function splitParameters(signedText: string, rawQuery: string): Map<string, string> | undefined {
  const parameters = new Map<string, string>();
  for (const pair of signedText.split(PARAMETER_SEPARATOR)) {
    const [name = '', ...valueParts] = pair.split('=');
    if (parameters.has(name)) return undefined;
    parameters.set(name, valueParts.join('='));
  }
  const rawParameterCount = rawQuery.split('&').length - UNSIGNED_PARAMETER_COUNT;
  return parameters.size === rawParameterCount ? parameters : undefined;
}

/** Checks that `rawQuery` is AdMob's report of a finished ad on one of `adUnitIds`. */
export async function readCallback(
  rawQuery: string,
  keyCache: VerifierKeyCache,
  adUnitIds: string[],
): Promise<ParsedCallback> {
  const signedText = await verifySignature(rawQuery, keyCache);
  if (signedText === undefined) return { refusal: 'invalid_signature' };

  const parameters = splitParameters(signedText, rawQuery);
  if (!parameters) return { refusal: 'ambiguous_parameters' };

  // One key signs for all publishers: only the ad unit shows that the ad was ours.
  const adUnit = parameters.get('ad_unit');
  if (adUnit === CONSOLE_AD_UNIT) return { refusal: 'console_verification' };
  if (!adUnitIds.some((id) => id.split('/')[1] === adUnit)) return { refusal: 'foreign_ad_unit' };

  const ticket = parameters.get('custom_data');
  const transactionId = parameters.get('transaction_id');
  if (!ticket || !transactionId) return { refusal: 'missing_parameters' };
  return { reward: { ticket, transactionId } };
}
