import type { X509Certificate } from 'node:crypto';
import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { Refusal } from '../../core/refusal';
import { Outage } from '../trouble';

export interface AppStoreSettings {
  bundleId: string;
  /** The number that App Store Connect calls the app's Apple ID. */
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Whether to ask the certificates' OCSP servers if they were revoked. */
  onlineChecks: boolean;
}

const transaction = z.object({
  environment: z.string(),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

export type AppStoreTransaction = z.output<typeof transaction>;

export interface AppStoreNotification {
  transaction: AppStoreTransaction;
  renewal?: JWSRenewalInfoDecodedPayload;
  status?: number;
}

export interface AppStore {
  verifyReceipt(receipt: string): Promise<AppStoreTransaction>;
  /** Null for a genuine notification that concerns no purchase, such as TEST. */
  verifyNotification(signedPayload: string): Promise<AppStoreNotification | null>;
}

/**
 * A busy responder answers 200 with the status `tryLater` and no verdict. Apple's library trips over the missing
 * parts, and reports the resulting TypeError as a bad signature. Every real verdict is a VerificationException.
 */
class Verifier extends SignedDataVerifier {
  protected override async checkOCSPStatus(certificate: X509Certificate, issuer: X509Certificate): Promise<void> {
    await super.checkOCSPStatus(certificate, issuer).catch((error: unknown) => {
      if (error instanceof VerificationException) throw error;
      throw new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    });
  }
}

export function createAppStore({ bundleId, appAppleId, rootCertificates, onlineChecks }: AppStoreSettings): AppStore {
  // Store reviewers buy in Sandbox. The library's other two environments skip the signature check.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment => new Verifier(rootCertificates, onlineChecks, environment, bundleId, appAppleId),
  );

  async function verified<T>(noun: string, decode: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> {
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new Outage("Apple's certificate status service (OCSP) gave no usable answer.");
        }
        const mayFitNext = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];
        if (!mayFitNext.includes(error.status)) {
          throw new Refusal('invalid', `The ${noun} is not signed by the App Store, or the root certificate is wrong.`);
        }
      }
    }
    throw new Refusal(
      'invalid',
      `The ${noun} was issued for another app or environment: check APP_STORE_APP_ID and APPLE_BUNDLE_ID.`,
    );
  }

  async function decodeTransaction(verifier: SignedDataVerifier, signed: string): Promise<AppStoreTransaction> {
    const { data } = transaction.safeParse(await verifier.verifyAndDecodeTransaction(signed));
    if (!data) throw new Refusal('invalid', 'The App Store signed that, but it is not a purchase.');
    return data;
  }

  return {
    verifyReceipt: receipt => verified('receipt', verifier => decodeTransaction(verifier, receipt)),
    verifyNotification: signedPayload =>
      verified('notification', async verifier => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        return {
          transaction: await decodeTransaction(verifier, data.signedTransactionInfo),
          renewal: data.signedRenewalInfo
            ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
            : undefined,
          status: data.status,
        };
      }),
  };
}
