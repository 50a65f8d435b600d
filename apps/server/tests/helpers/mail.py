import re


async def read_mailed_code(mailer, email):
    newest_mail, *_ = await mailer.list_mails(email)
    return re.search(r"\d{6}", newest_mail.body).group()


def get_different_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
