import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Apple's library looks for these marks on the two lower certificates. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

async function certify(
  name: string,
  issuer?: { subject: string; keys: CryptoKeyPair },
  mark?: string,
) {
  const subject = `CN=Stand-in ${name}`;
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(mark !== LEAF_MARK),
      ...(mark ? [new Extension(mark, false, DER_NULL)] : []),
    ],
  });
  return { subject, keys, der: certificate.toString('base64') };
}

/** A new chain of three certificates, shaped like the one that the App Store signs with. */
export async function createAppleChain() {
  const root = await certify('root');
  const intermediate = await certify('intermediate', root, INTERMEDIATE_MARK);
  const leaf = await certify('leaf', intermediate, LEAF_MARK);
  const x5c = [leaf.der, intermediate.der, root.der];
  return {
    root: root.der,
    sign: (payload: object) =>
      new SignJWT({ ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
