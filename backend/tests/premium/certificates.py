"""A generated certificate chain with the structure and extensions of Apple's."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from cryptography.x509 import ocsp

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
OCSP_ACCESS = x509.AccessDescription(
    x509.OID_OCSP, x509.UniformResourceIdentifier("http://ocsp.invalid")
)


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


class Identity:
    """A key and its certificate, which is self-signed without an `issuer`."""

    def __init__(self, common_name, issuer=None, marker_oid=None):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        self.issuer = issuer or self
        is_authority = marker_oid != LEAF_OID
        now = datetime.now(UTC)
        builder = x509.CertificateBuilder(
            issuer_name=self.issuer.name,
            subject_name=self.name,
            public_key=self.key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=now - timedelta(days=1),
            not_valid_after=now + timedelta(days=1),
        )
        extensions = [
            x509.BasicConstraints(ca=is_authority, path_length=None),
            x509.KeyUsage(
                digital_signature=True,
                content_commitment=False,
                key_encipherment=False,
                data_encipherment=False,
                key_agreement=False,
                key_cert_sign=is_authority,
                crl_sign=is_authority,
                encipher_only=False,
                decipher_only=False,
            ),
            x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(self.issuer.key.public_key()),
            x509.AuthorityInformationAccess([OCSP_ACCESS]),
        ]
        if marker_oid:
            extensions.append(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b""))
        for extension in extensions:
            builder = builder.add_extension(extension, isinstance(extension, x509.BasicConstraints))
        self.certificate = builder.sign(self.issuer.key, SHA256())
        self.der = self.certificate.public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        self.root = Identity("Root")
        self.intermediate = Identity("Intermediate", self.root, INTERMEDIATE_OID)
        self.leaf = Identity("Leaf", self.intermediate, LEAF_OID)
        self.identities = [self.leaf, self.intermediate, self.root]
        self.is_revoked = False

    def sign_payload(self, payload):
        x5c = [base64.b64encode(identity.der).decode() for identity in self.identities]
        key = jwt.Key.load(self.leaf.key, "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": x5c})

    def create_ocsp_response(self, request_der):
        serial_number = ocsp.load_der_ocsp_request(request_der).serial_number
        [subject] = [
            item for item in self.identities if item.certificate.serial_number == serial_number
        ]
        now = datetime.now(UTC)
        builder = ocsp.OCSPResponseBuilder().add_response(
            cert=subject.certificate,
            issuer=subject.issuer.certificate,
            algorithm=SHA256(),
            cert_status=ocsp.OCSPCertStatus["REVOKED" if self.is_revoked else "GOOD"],
            this_update=now,
            next_update=now + timedelta(hours=1),
            revocation_time=now if self.is_revoked else None,
            revocation_reason=None,
        )
        builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, subject.issuer.certificate)
        return builder.sign(subject.issuer.key, SHA256()).public_bytes(Encoding.DER)
