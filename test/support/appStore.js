import { webcrypto, X509Certificate } from "node:crypto";
import { BitString, Integer, Null, Utf8String } from "asn1js";
import { CompactSign } from "jose";
import { AttributeTypeAndValue, BasicConstraints, Certificate, Extension } from "pkijs";

export const BUNDLE_ID = "com.example.bowling";
const DAY_MS = 86_400_000;

async function issue(name, issuer, { ca = false, mark, fromDays = -30, toDays = 365 }) {
  const keys = await webcrypto.subtle.generateKey({ name: "ECDSA", namedCurve: "P-256" }, true, ["sign", "verify"]);
  const named = (value) => new AttributeTypeAndValue({ type: "2.5.4.3", value: new Utf8String({ value }) });
  const extension = (extnID, value) => new Extension({ extnID, extnValue: value.toBER() });
  const certificate = new Certificate({ version: 2, serialNumber: new Integer({ value: 1 }) });
  certificate.subject.typesAndValues.push(named(name));
  certificate.issuer.typesAndValues.push(named(issuer?.name ?? name));
  certificate.notBefore.value = new Date(Date.now() + fromDays * DAY_MS);
  certificate.notAfter.value = new Date(Date.now() + toDays * DAY_MS);
  certificate.extensions = [
    extension("2.5.29.19", new BasicConstraints({ cA: ca }).toSchema()),
    extension("2.5.29.15", new BitString({ valueHex: Uint8Array.of(ca ? 0x06 : 0x80) })),
    ...(mark ? [extension(mark, new Null())] : []),
  ];
  await certificate.subjectPublicKeyInfo.importKey(keys.publicKey);
  await certificate.sign(issuer?.privateKey ?? keys.privateKey, "SHA-256");
  return { name, privateKey: keys.privateKey, der: Buffer.from(certificate.toSchema(true).toBER()) };
}

/** A certificate chain shaped like the App Store's, and transactions signed by it. `faults` spoils one certificate. */
export async function makeAppStore(faults = {}) {
  const root = await issue("Test Root", null, { ca: true, ...faults.root });
  const intermediate = await issue("Test Intermediate", root, {
    ca: true,
    mark: "1.2.840.113635.100.6.2.1",
    ...faults.intermediate,
  });
  const leaf = await issue("Test Signer", intermediate, { mark: "1.2.840.113635.100.6.11.1", ...faults.leaf });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));
  let lastId = 2_000_000_000;

  function sign(fields = {}, header = {}) {
    const transaction = {
      transactionId: String(++lastId),
      bundleId: BUNDLE_ID,
      environment: "Production",
      productId: "credits_5",
      quantity: 1,
      signedDate: Date.now(),
      ...fields,
    };
    return new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: "ES256", x5c, ...header })
      .sign(leaf.privateKey);
  }

  return { root: new X509Certificate(root.der), x5c, sign };
}
