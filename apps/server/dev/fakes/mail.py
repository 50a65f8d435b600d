from fastapi import APIRouter

from dev.fakes.record_log import RecordLog
from sutura.config import Settings
from sutura.context import Context
from sutura.integrations.mail import Mail

router = APIRouter()


class FakeMailer:
    def __init__(self, settings: Settings) -> None:
        self._log = RecordLog(settings, Mail)

    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.body.splitlines()[0]}", flush=True)
        await self._log.append_record(mail)

    async def list_mails(self, recipient: str | None = None) -> list[Mail]:
        """Return the sent mails, newest first."""
        return [mail for mail in await self._log.list_records() if recipient in (None, mail.recipient)]


@router.get("/dev/mail")
async def list_mails(context: Context, recipient: str | None = None) -> list[Mail]:
    return await FakeMailer(context.settings).list_mails(recipient)
