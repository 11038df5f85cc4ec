"""Sample trainers, and verification without an operator."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.models.account import Account
from app.models.trainer import Trainer
from app.schemas.trainer import Certification, TrainerProfileRequest
from app.services.coaching.profiles import approve_trainer, save_profile


@dataclass(frozen=True)
class SampleTrainer:
    email: str
    display_name: str
    specialties: tuple[str, ...]
    languages: tuple[str, ...]
    price_note: str
    bio: str
    issuer: str
    ratings: tuple[int, ...] = ()
    is_accepting_clients: bool = True


MAYA = SampleTrainer(
    email="maya@example.com",
    display_name="Maya Okafor",
    specialties=("strength", "mobility"),
    languages=("en", "fr"),
    price_note="From $90 a month",
    bio=(
        "I help busy people get strong in three sessions a week. We plan around your sleep "
        "and recovery, so that hard days land when you are ready for them."
    ),
    issuer="NSCA",
    ratings=(5,) * 22 + (4,) * 2,
)
SAMPLE_TRAINERS = (
    MAYA,
    SampleTrainer(
        email="daniel@example.com",
        display_name="Daniel Krüger",
        specialties=("strength", "mobility"),
        languages=("en", "de"),
        price_note="From $80 a month",
        bio=(
            "Former competitive powerlifter with ten years of coaching. Expect patient work on "
            "technique and a plan that adds weight slowly."
        ),
        issuer="NSCA",
        ratings=(5,) * 28 + (4,) * 3,
    ),
    SampleTrainer(
        email="lucia@example.com",
        display_name="Lucía Paredes",
        specialties=("strength", "fat_loss"),
        languages=("es", "en"),
        price_note="$35 a session",
        bio=(
            "Lose fat without giving up the food you love. I pair simple full-body lifting with "
            "habits that survive a busy week."
        ),
        issuer="NASM",
        ratings=(5,) * 10 + (4,) * 2,
    ),
    SampleTrainer(
        email="tom@example.com",
        display_name="Tom Abara",
        specialties=("strength",),
        languages=("en",),
        price_note="First call free",
        bio=("New to the gym? I teach the five basic lifts from the very start, at your pace."),
        issuer="ACE",
        ratings=(5,),
    ),
    SampleTrainer(
        email="priya@example.com",
        display_name="Priya Nair",
        specialties=("yoga", "mobility", "general_health"),
        languages=("en", "hi", "ml"),
        price_note="$25 a session",
        bio=(
            "Short daily practice for stiff hips, tired backs and restless nights. All you need "
            "is a mat and twenty minutes."
        ),
        issuer="Yoga Alliance",
        ratings=(5,) * 14 + (4,) * 4,
    ),
    SampleTrainer(
        email="soren@example.com",
        display_name="Søren Lindqvist",
        specialties=("endurance",),
        languages=("da", "sv", "en"),
        price_note="From €70 a month",
        bio=(
            "From a first 5K to the marathon. Most of your runs will feel easier than you expect, "
            "and you will get faster anyway."
        ),
        issuer="UESCA",
        ratings=(5,) * 11 + (4,) * 5,
    ),
    SampleTrainer(
        email="amara@example.com",
        display_name="Amara Diallo",
        specialties=("nutrition", "fat_loss"),
        languages=("fr", "en"),
        price_note="From €60 a month",
        bio=(
            "Nutrition coaching built on what you already cook. We change one meal at a time and "
            "check in every week."
        ),
        issuer="NASM",
        ratings=(5,) * 6 + (4,) * 3,
    ),
    SampleTrainer(
        email="kenji@example.com",
        display_name="Kenji Watanabe",
        specialties=("rehabilitation", "mobility", "strength"),
        languages=("ja", "en"),
        price_note="$55 a session",
        bio=(
            "I take over where physiotherapy ends, and bring knees, shoulders and backs back to "
            "full training."
        ),
        issuer="ACSM",
        ratings=(5,) * 17 + (4,) * 3,
        is_accepting_clients=False,
    ),
    SampleTrainer(
        email="ines@example.com",
        display_name="Inês Carvalho",
        specialties=("endurance", "general_health"),
        languages=("pt", "es", "en"),
        price_note="From €50 a month",
        bio=(
            "Triathlete and swim coach. I build cycling, running and swimming plans that fit "
            "around work and family."
        ),
        issuer="UESCA",
        ratings=(5,) * 4 + (4,) * 3,
    ),
    SampleTrainer(
        email="omar@example.com",
        display_name="Omar Haddad",
        specialties=("fat_loss", "strength", "nutrition"),
        languages=("ar", "en"),
        price_note="$120 for 6 weeks",
        bio=(
            "Home workouts with a pair of dumbbells, a daily step goal and a message from me "
            "whenever you need a push."
        ),
        issuer="ISSA",
        ratings=(5,) * 7 + (4,) * 7,
    ),
    SampleTrainer(
        email="zofia@example.com",
        display_name="Zofia Małecka",
        specialties=("general_health", "rehabilitation"),
        languages=("pl", "de", "en"),
        price_note="€30 a session",
        bio=(
            "Strength and balance after fifty. We start from what you can do today and build "
            "towards what you want to keep doing."
        ),
        issuer="EREPS",
        ratings=(5,) * 3 + (4,) * 2,
    ),
    SampleTrainer(
        email="giulia@example.com",
        display_name="Giulia Romano",
        specialties=("yoga", "strength"),
        languages=("it", "en"),
        price_note="First week free",
        bio=(
            "Bodyweight strength with a yoga teacher's eye for form. Let's get you your first "
            "pull-up."
        ),
        issuer="ACE",
    ),
)


async def create_verified_profile(
    session: AsyncSession, *, account: Account, sample: SampleTrainer = MAYA
) -> Trainer:
    """Gives `account` the profile of `sample` under the account's own name."""
    profile = TrainerProfileRequest(
        display_name=account.display_name,
        specialties=sample.specialties,
        languages=sample.languages,
        bio=sample.bio,
        price_note=sample.price_note,
        is_accepting_clients=sample.is_accepting_clients,
        certification=Certification(
            issuer=sample.issuer,
            number=account.id.hex[:8].upper(),
            expires_on=datetime.now(UTC).date() + timedelta(days=730),
        ),
    )
    trainer = await save_profile(session, account=account, profile=profile)
    trainer.certificate_file_name = trainer.certificate_file_name or "sample.pdf"
    approve_trainer(trainer, revision=trainer.revision)
    await session.flush()
    return trainer
