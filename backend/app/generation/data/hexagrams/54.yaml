number: 54
name: The Marrying Maiden
stance: caution
picture: Thunder sounds over the lake, and the whole surface shivers to a movement that began somewhere else.
gentle_theme: how it feels when other people are making the arrangements
situation:
  - It describes stepping into something already arranged, where the roles were handed out before you arrived.
  - This is a situation in which you may care a great deal and have little say, like a younger sister in someone else’s household.
topics:
  relationship:
    - Between people, this can mean that one of you does most of the fitting in. It may be worth noticing whose plans move when the two sets collide.
    - In a relationship, it points to the gap between the place you have and the place you hope it turns into. Wanting to matter equally is a reasonable thing to say aloud.
  work:
    - At work, this can be responsibility without standing, as when you cover a role that is never made yours. Warm hints about the future are worth less than one written line.
    - In working life, the pleasure of being picked can hurry you past the terms. Your bargaining power is often greatest just before you say yes.
  decision:
    - In a decision, it asks who drew up the options. If all of them suit someone else better than you, the list itself may be the thing to question.
    - When you are choosing, an offer can owe much of its shine to being the only one in view. Imagining that you had two others may show what you think of it.
  feeling:
    - Inwardly, this can be the ache of feeling like a minor character in your own affairs. Resentment often marks the exact spot where you agreed to something without being properly asked.
    - As a state of mind, it can be a longing strong enough to edit what you see. The longing deserves respect, and so do the details that it keeps explaining away.
  other:
    - In daily life, you may have been swept into a plan that is really somebody else’s. Knowing that can help you judge how much of your time and heart to put in.
    - In practice, it often concerns something agreed in a rush, with the details left for later. Those details tend to be settled in favour of whoever holds the stronger position.
counsel:
  - The hexagram sees no gain in pushing ahead on this footing, and favours finding out where you stand before giving more.
  - The old advice is to look from the beginning to the far end, and ask which part of the arrangement would fray first.
unchanging: The terms may be just what they appear to be, so it is worth judging them without the improvements that you have imagined.
relating:
  - Underneath, this may be about wanting to be somebody’s first choice, or to have a real voice in what concerns you.
  - In the background there may be a sense that things began before you were ready, on terms that you did not set.
reflection:
  - What terms would you write, if you were the one asked?
  - What have you been telling yourself that you do not mind?
followups:
  insight: Where do I really stand in this arrangement?
  action: How can I gain more say in what affects me?
lines:
  - stance: advance
    image: a sister marrying as a junior wife, and someone walking on a lame leg
    gentle_image: a younger sister finding her place in a new household
    theme: moving with the freedom that you have
    meaning:
      - Fewer eyes are on a minor part, which can leave surprising room to try things.
      - A disadvantage may set your pace without having to set your direction.
    advice: List what you can do without anyone’s approval, and start on one item.
    followup: What can I get done from the position I am in?
  - stance: hold
    image: someone living quietly apart, who can still see with one eye
    gentle_image: someone living quietly and noticing a great deal
    theme: trusting what you have already seen
    meaning:
      - You may never get the whole story, and the part that you have can be enough.
      - Disappointment costs you one way of looking, and often sharpens the one that remains.
    advice: Somewhere undisturbed, write what you have observed in one column and what you hoped in another.
    followup: How can I stay true to myself after a disappointment?
  - stance: caution
    image: a sister sent to marry as a servant, returning as a junior wife
    theme: knowing the least you would agree to
    meaning:
      - A place taken just to get through the door tends to become the place where people expect you.
      - After a very poor offer, a merely poor one can look like generosity.
    advice: Describe the terms as though a friend had been offered them, and note what you would say.
    followup: How can I reopen terms that give me too little?
  - stance: hold
    image: a younger sister letting the wedding date pass, to marry in her own time
    theme: holding out for what suits you
    meaning:
      - From outside, having standards and having no options can look the same for quite a while.
      - The deadline that troubles you may be a custom, with little behind it once it has passed.
    advice: Ask what would actually be lost by taking longer, and separate that from what would be said.
    followup: How can I keep to my own timetable when I feel behind?
  - stance: hold
    image: a royal bride in plainer sleeves than her junior, under a nearly full moon
    theme: choosing substance over display
    meaning:
      - The better thing may be the less impressive one to describe to other people.
      - Leaving an advantage unused can be a pleasure, provided that the choice is your own.
    advice: Drop one thing that you do only for appearances, and see whether anything real is lost.
    followup: What would I choose if I did not need it to look impressive?
  - stance: caution
    image: a couple at a ceremony with an empty basket and a bloodless sacrifice
    gentle_image: a couple carrying a basket to a ceremony
    theme: admitting when a form has gone hollow
    meaning:
      - An arrangement can be correct in every visible detail and still feed nobody.
      - A pretence can run for years while each side waits for the other to mention it.
    advice: Name what this was meant to give you, and when you last received any of it.
    followup: How can I be honest about something I do only for show?
